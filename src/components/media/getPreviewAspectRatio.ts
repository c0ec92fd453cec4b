import type { Media } from '../../api/schema';

const TALLEST_RATIO = 4 / 5;
const WIDEST_RATIO = 16 / 9;

/** Returns the aspect ratio of `media`, limited so that a panorama or a screenshot cannot distort a list. */
export function getPreviewAspectRatio({ width, height }: Media): number {
  return Math.min(WIDEST_RATIO, Math.max(TALLEST_RATIO, width / height));
}
