import { build, type Plugin } from 'esbuild';

export interface Bundle {
  readonly script: string;
  readonly style: string;
  /** Every file that went in. */
  readonly sources: readonly string[];
}

/** iOS 16.4 is SDK 57's oldest. Android's WebView updates by itself, to 119 on Android 7. */
const OLDEST_WEBVIEWS = ['safari16.4', 'chrome111'];

/** Every target reads WOFF2, so the other formats that a font's CSS lists are left empty. */
const woff2Only: Plugin = {
  name: 'woff2-only',
  setup({ onLoad }) {
    onLoad({ filter: /\.(woff|ttf)$/ }, () => ({ contents: '', loader: 'dataurl' }));
  },
};

export async function bundle(entry: string, globalName?: string): Promise<Bundle> {
  const { outputFiles, metafile } = await build({
    entryPoints: [entry],
    outdir: 'unused',
    write: false,
    metafile: true,
    bundle: true,
    minify: true,
    format: 'iife',
    globalName,
    target: OLDEST_WEBVIEWS,
    loader: { '.woff2': 'dataurl' },
    plugins: [woff2Only],
  });
  const output = (ending: string): string =>
    outputFiles.find((file) => file.path.endsWith(ending))?.text ?? '';
  return { script: output('.js'), style: output('.css'), sources: Object.keys(metafile.inputs) };
}
