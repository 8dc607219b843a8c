import { buildViteConfig } from '../../dev/preview/viteConfig';
import { buildViewer } from '../../viewer/buildViewer';

export default async function buildPreview() {
  const { build } = await import('vite');
  await buildViewer();
  await build(buildViteConfig('production'));
}
