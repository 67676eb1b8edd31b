:root {
  color-scheme: light dark;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

body {
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
  height: 100vh;
}
