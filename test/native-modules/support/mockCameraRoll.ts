import { EventEmitter } from 'node:events';

// Stands in for @react-native-camera-roll/camera-roll.

export const CameraRoll = { getAlbums: jest.fn(), getPhotos: jest.fn(), saveAsset: jest.fn() };
export const cameraRollEventEmitter = new EventEmitter();
export const iosReadGalleryPermission = jest.fn();
export const iosRequestReadWriteGalleryPermission = jest.fn();
