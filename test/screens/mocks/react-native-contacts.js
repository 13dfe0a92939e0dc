export default {
  checkPermission: jest.fn(async () => 'denied'),
  requestPermission: jest.fn(async () => 'denied'),
  getAllWithoutPhotos: jest.fn(async () => []),
};
