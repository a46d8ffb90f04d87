/** The guide is centred in the preview. */
export const GUIDE = { widthFraction: 0.86, aspectRatio: 3.7 };

/** The crop is taller than the guide, to take in a two-line plate and a shaking hand. */
const CROP_HEIGHT_FACTOR = 2;

interface Size {
  width: number;
  height: number;
}

export interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

/** Maps the guide into the pixels of `photo`, which the preview scales to fill and crops evenly. */
export function getGuideCrop(preview: Size, photo: Size): CropRectangle {
  const pixelsPerPoint = Math.min(photo.width / preview.width, photo.height / preview.height);
  const width = Math.round(preview.width * GUIDE.widthFraction * pixelsPerPoint);
  const height = Math.min(photo.height, Math.round((width / GUIDE.aspectRatio) * CROP_HEIGHT_FACTOR));
  return {
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
}
