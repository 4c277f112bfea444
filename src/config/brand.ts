/** The theme's orange. The system shows it too, outside the app's screens. */
export const BRAND_COLOR = '#FF7A33';
