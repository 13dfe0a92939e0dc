export { PLAYLIST } from './files.js';
export { addAd, addEpisode } from './library.js';
export { asPoster } from './posters.js';
