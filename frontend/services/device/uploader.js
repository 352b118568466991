import { sendPresignedPost } from '../api/presignedPost';

export const uploader = {
  // React Native streams a {uri, name, type} part from disk. A Blob part would arrive empty.
  uploadFile: (destination, { uri, name, mime }, options) =>
    sendPresignedPost(destination, { uri, name, type: mime }, options),
};
