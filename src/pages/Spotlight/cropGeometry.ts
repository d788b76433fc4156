import { POSTER_ASPECT_RATIO } from '@/styles/theme';
import { CROP_DIAMETERS, type CropCenter } from '@/utils/spotlight';

export type CropStage = 'tight' | 'wide' | 'revealed';

/** Aperture diameters as fractions of the viewport. Above √2, the aperture hides nothing. */
const APERTURE_DIAMETERS = { tight: 0.84, wide: 0.98, revealed: 1.5 };

/** Returns how to place a poster in a square viewport so that its aperture shows the crop. */
export function getCropGeometry(stage: CropStage, cropCenter: CropCenter, viewportSize: number) {
  const apertureDiameter = viewportSize * APERTURE_DIAMETERS[stage];
  // The poster is laid out at its largest and only scaled down, so that it is decoded sharp.
  const width = (viewportSize * APERTURE_DIAMETERS.tight) / CROP_DIAMETERS.tight;
  const height = width / POSTER_ASPECT_RATIO;

  const isRevealed = stage === 'revealed';
  return {
    posterSize: { width, height },
    apertureRadius: apertureDiameter / 2,
    scale: isRevealed ? viewportSize / height : apertureDiameter / (width * CROP_DIAMETERS[stage]),
    offsetX: isRevealed ? 0 : (0.5 - cropCenter.x) * width,
    offsetY: isRevealed ? 0 : (0.5 - cropCenter.y) * height,
  };
}
