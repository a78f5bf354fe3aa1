/** Replaces the camera with a video of the image `svg`. A later call changes the image, also in a running video. */
export const showToCamera = (page, svg) =>
  page.evaluate(async source => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(source)}`;
    await image.decode();
    const isRunning = Boolean(window.cameraImage);
    window.cameraImage = image;
    if (isRunning) {
      return;
    }
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 480,
      height: 480,
    });
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    setInterval(() => {
      context.fillRect(0, 0, 480, 480);
      context.drawImage(window.cameraImage, 55, 55, 370, 370);
    }, 50);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, svg);
