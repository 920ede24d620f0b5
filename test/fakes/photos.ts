export class FakePhotos {
  deleteDishPhotos = jest.fn(async (_userId: string) => {});
}
