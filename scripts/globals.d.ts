// dev/ imports both the app and the server, and both runtimes declare the
// timers. The later overloads win, and the server needs Node's.
/// <reference types="react-native" />
/// <reference types="node" />
