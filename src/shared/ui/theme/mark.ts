import { colors } from './colors';

/** Downslope's mark on a 100-unit square: a line stepping down to zero. */
export const MARK_SHAPES = `<g fill="none" stroke-width="7.5" stroke-linecap="round" stroke-linejoin="round">
<path d="M19 28H33V48H47V68H55" stroke="${colors.sky}"/>
<circle cx="73" cy="68" r="8.5" stroke="${colors.white}" stroke-width="6.5"/></g>`;

export const LOGO_SVG = `<svg width="100%" height="100%" viewBox="0 0 100 100">
<rect width="100" height="100" rx="24" fill="${colors.navy}"/>${MARK_SHAPES}</svg>`;
