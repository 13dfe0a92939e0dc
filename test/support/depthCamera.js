/** A `beforeLoad` that makes the page claim a depth camera, which its user allows or refuses. */
export const withDepthCamera = permission => page =>
  page.addInitScript(isAllowed => {
    const { document, navigator, DOMException } = globalThis;
    globalThis.nativeModules = {
      TryOnSupport: { getConstants: () => ({ hasDepthCamera: true }) },
    };
    globalThis.cameraRequests = 0;
    navigator.mediaDevices.getUserMedia = async () => {
      globalThis.cameraRequests += 1;
      if (!isAllowed) {
        throw new DOMException('Refused', 'NotAllowedError');
      }
      return document.createElement('canvas').captureStream();
    };
  }, permission === 'allowed');
