import which from 'which';

/** The headless shell has no browser UI to start for each test, which halves a short test's time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const executablePath =
  process.env.CHROMIUM ??
  EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) throw new Error('Put Chromium on PATH, or its location in CHROMIUM.');

export const launchOptions = { executablePath, args: ['--disable-quic', '--disable-gpu'] };
