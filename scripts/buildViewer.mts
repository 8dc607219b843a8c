import { buildViewer } from '../viewer/buildViewer';

await buildViewer();
