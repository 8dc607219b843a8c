export const PHOTO_MAX_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

export type PhotoResult = 'saved' | 'cancelled' | 'permission_denied';

/** Both methods write an upright JPEG, within the limits above, to `targetPath`. */
export interface Camera {
  takePhoto(targetPath: string): Promise<PhotoResult>;
  choosePhoto(targetPath: string): Promise<PhotoResult>;
}
