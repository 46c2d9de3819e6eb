const { THEME_COLORS } = require('./src/theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(THEME_COLORS.dark).map((token) => [token, `var(--${token})`])
      ),
      borderRadius: { thumbnail: '8px', card: '16px', sheet: '24px' },
      fontSize: {
        display: ['52px', '64px'],
        title: ['34px', '42px'],
        heading: ['22px', '30px'],
        subheading: ['19px', '25px'],
        body: ['17px', '23px'],
        callout: ['15px', '20px'],
        caption: ['13px', '18px'],
        label: ['11px', '14px'],
      },
    },
  },
};
