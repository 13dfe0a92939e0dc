import { str } from 'envalid';
import { defineModule } from '../../../platform/defineModule.js';
import { commands } from './commands.js';
import { progressRoutes } from './progress.js';
import { streamRoutes } from './streams.js';
import { titleRoutes } from './titleRoutes.js';
import { watchlistRoutes } from './watchlist.js';

export default defineModule({
  tables: ['videos', 'episodes', 'video_ads', 'watch_items', 'watch_progress'],
  settings: { VIDEO_DIR: str({ default: undefined }) },
  deletion: { erases: ['watch_items', 'watch_progress'] },
  async routes(app, ctx) {
    titleRoutes(app, ctx);
    progressRoutes(app, ctx);
    watchlistRoutes(app, ctx);
    await streamRoutes(app, ctx);
  },
  commands,
});
