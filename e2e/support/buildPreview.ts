import { buildViteConfig } from '../../dev/preview/viteConfig';

export default async function buildPreview() {
  const { build } = await import('vite');
  await build(buildViteConfig('production'));
}
