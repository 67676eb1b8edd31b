// Generated from mark.svg by `npm run icons`.
export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 96 96">
  <rect id="tile" width="96" height="96" rx="22" fill="#0B5C8A"/>
  <g id="finch">
    <path id="legs" fill="#F5BE4F" d="M46 65h2.5v10H54V65h2.5v10h4a1.25 1.25 0 0 1 0 2.5H43a1.25 1.25 0 0 1 0-2.5h3z"/>
    <path id="beak" fill="#F5BE4F" d="M70 26.5l14 7-13 6.5z"/>
    <path id="body" fill="#FFFFFF" d="M12 64l21-17 14.3-20.7A14 14 0 0 1 73 34v10a24 24 0 0 1-24 24c-5.5 0-10.5-1.5-14.5-4L20 73l.5-8z"/>
    <path id="wing" fill="#7CC4F2" d="M31 58l12.5-15.5a9.5 9.5 0 0 1 16.5 7C58.5 58 46 61.5 31 58z"/>
    <circle id="eye" cx="63" cy="31" r="2.75" fill="#0B5C8A"/>
  </g>
</svg>`;
