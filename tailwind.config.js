const { colors } = require('./lib/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/app/**/*.tsx`, `${__dirname}/components/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' } },
};
