const { DARK_COLORS, LIGHT_COLORS, parseColorChannels } = require('./src/lib/theme/colors');

const toKebabCase = name => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

const mapTokens = (colors, createEntry) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => createEntry(toKebabCase(name), color)),
  );

const createVariables = colors =>
  mapTokens(colors, (name, color) => [`--${name}`, parseColorChannels(color).join(' ')]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    extend: {
      colors: mapTokens(LIGHT_COLORS, name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      borderRadius: { card: '20px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(DARK_COLORS) },
      }),
  ],
};
