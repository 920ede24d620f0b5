export interface Photos {
  deleteDishPhotos(userId: string): Promise<void>;
}
