import which from 'which';

export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--font-render-hinting=none'],
};
