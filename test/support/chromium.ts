import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) throw new Error('Put Chromium on PATH, or its location in CHROMIUM.');

export const launchOptions = { executablePath, args: ['--disable-quic', '--disable-gpu'] };
