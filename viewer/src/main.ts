import type { OpenCommand } from '../../src/services/viewer/messages';
import { postEvent, subscribeToCommands } from './bridge';
import { openDocument } from './documents/openDocument';
import { Viewer } from './Viewer';

let viewer: Viewer | undefined;

async function openViewer({ file, olderFile, position }: OpenCommand) {
  try {
    const source = await openDocument(file, olderFile);
    viewer = new Viewer(source, position);
    postEvent({
      type: 'opened',
      pageCount: source.pageSizes.length,
      bookmarks: source.bookmarks,
    });
  } catch (error) {
    console.warn(`cannot open ${file.uri}`, error);
    postEvent({ type: 'openFailed' });
  }
}

subscribeToCommands(command => {
  if (command.type === 'open') {
    void openViewer(command);
  } else {
    viewer?.runCommand(command);
  }
});

postEvent({ type: 'ready', hasWebAssembly: typeof WebAssembly === 'object' });
