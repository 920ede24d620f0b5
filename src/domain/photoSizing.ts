export interface Size {
  width: number;
  height: number;
}

interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

export interface PhotoFormat {
  /** In pixels. */
  maxLongEdge: number;
  /** Width divided by height. Without it, the photo is not cropped. */
  aspectRatio?: number;
}

const STAMPED_WIDTH_PX = 1080;

export const INGREDIENT_PHOTO_FORMAT = { maxLongEdge: 1024 } satisfies PhotoFormat;
export const DISH_PHOTO_FORMAT = { maxLongEdge: 1350, aspectRatio: 4 / 5 } satisfies PhotoFormat;

/** Returns the largest size with `aspectRatio` that fits in `bounds`. */
export function fitAspectRatio(bounds: Size, aspectRatio: number): Size {
  return {
    width: Math.min(bounds.width, Math.round(bounds.height * aspectRatio)),
    height: Math.min(bounds.height, Math.round(bounds.width / aspectRatio)),
  };
}

export function calculateCenterCrop(size: Size, aspectRatio: number): CropRectangle {
  const { width, height } = fitAspectRatio(size, aspectRatio);
  return {
    originX: Math.floor((size.width - width) / 2),
    originY: Math.floor((size.height - height) / 2),
    width,
    height,
  };
}

/** Keeps the aspect ratio, and never enlarges. */
export function limitLongEdge({ width, height }: Size, maxLongEdge: number): Size {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the layout size, in points, at which a view's capture is at least 1080 px wide. */
export function calculateStampSize(pixelRatio: number): Size {
  const width = Math.ceil(STAMPED_WIDTH_PX / pixelRatio);
  return { width, height: width / DISH_PHOTO_FORMAT.aspectRatio };
}
