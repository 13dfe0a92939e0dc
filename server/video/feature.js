import { str } from 'envalid';
import { progressRoutes } from './progress.js';
import { streamRoutes } from './streams.js';
import { titleRoutes } from './titleRoutes.js';
import { watchlistRoutes } from './watchlist.js';

export default {
  settings: { VIDEO_DIR: str({ default: undefined }) },
  deletion: { erases: ['watch_items', 'watch_progress'] },
  async routes(app, ctx) {
    titleRoutes(app, ctx);
    progressRoutes(app, ctx);
    watchlistRoutes(app, ctx);
    await streamRoutes(app, ctx);
  },
};
