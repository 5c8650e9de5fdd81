import { openLibrary } from '@foxleaf/core/library/openLibrary';
import type { DeviceParts } from '@foxleaf/mobile/src/device/parts';
import { detectEncoding } from '@foxleaf/mobile/src/stores/encodingStore';

import { fillLibrary, type Sample } from './fillLibrary';
import { textPdf } from './textPdf';

/** Keys are files in `public/samples/`. */
const SAMPLES: Record<string, Omit<Sample, 'content'>> = {
  'analysis.tex': {
    fileName: 'Analysis II, sheet 4.tex',
    kind: 'latex',
    hoursAgo: 98,
    pinned: true,
  },
  'lisbon.md': { fileName: 'Trip to Lisbon.md', kind: 'markdown', hoursAgo: 0.2 },
  'fourier.md': { fileName: 'Fourier notes.md', kind: 'markdown', hoursAgo: 1.4 },
  'tracks.txt': { fileName: 'Reading tracks.pdf', hoursAgo: 2.7 },
  'lighthouse.txt': { fileName: 'The lighthouse, draft 2.txt', kind: 'text', hoursAgo: 24.3 },
  'compose.yml': { fileName: 'compose.yml', hoursAgo: 25.9 },
  'seedlings.csv': { fileName: 'seedlings.csv', hoursAgo: 73.1 },
  'square_wave.py': { fileName: 'square_wave.py', hoursAgo: 220.6 },
};

/** Leaves a library that already has items as it is. */
export async function addSamples(device: DeviceParts): Promise<void> {
  const library = await openLibrary({ ...device, detectEncoding });
  if (library.items().length > 0) return library.flush();
  const samples = Object.entries(SAMPLES).map(async ([source, sample]) => {
    const text = await (await fetch(`/samples/${source}`)).text();
    const isPdf = sample.fileName.endsWith('.pdf');
    return { ...sample, content: isPdf ? textPdf(text.split('\n---\n')) : text };
  });
  await fillLibrary(library, await Promise.all(samples));
}
