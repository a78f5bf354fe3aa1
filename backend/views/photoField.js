/* global DataTransfer, Image */
// Runs inline in the report form. Without it, the browser sends the chosen files as they are.
(function enhancePhotoField() {
  const JPEG_QUALITY = 0.8;
  const input = document.getElementById('photos');
  const previews = document.getElementById('previews');
  const message = document.getElementById('photos-error');
  const sendButton = document.getElementById('send');
  const { maxCount, longSide, tooMany, remove } = input.dataset;
  // A browser without this constructor throws here, and keeps the plain field.
  const selection = new DataTransfer();
  let photos = [];

  const loadImage = file =>
    new Promise((resolve, reject) => {
      const image = new Image();
      image.onload = () => resolve(image);
      image.onerror = reject;
      image.src = URL.createObjectURL(file);
    });

  async function shrinkPhoto(file) {
    const image = await loadImage(file);
    const scale = Math.min(1, longSide / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(image.width * scale);
    canvas.height = Math.ceil(image.height * scale);
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    URL.revokeObjectURL(image.src);
    const blob = await new Promise(resolve =>
      canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
    );
    return new File([blob], 'photo.jpg', { type: blob.type });
  }

  function createPreview(photo, index) {
    const button = document.createElement('button');
    button.type = 'button';
    button.setAttribute('aria-label', `${remove} ${index + 1}`);
    button.onclick = () => setPhotos(photos.filter(other => other !== photo));
    button.append(
      Object.assign(new Image(), { alt: '', src: URL.createObjectURL(photo) }),
      remove,
    );
    return button;
  }

  function setPhotos(nextPhotos) {
    photos = nextPhotos;
    selection.items.clear();
    photos.forEach(photo => selection.items.add(photo));
    input.files = selection.files;
    message.textContent = '';
    previews.textContent = '';
    previews.append(...photos.map(createPreview));
  }

  // A camera returns one photo at a time, so each choice adds to the earlier ones.
  input.addEventListener('change', async () => {
    const files = Array.from(input.files);
    const freeCount = maxCount - photos.length;
    const added = [];
    sendButton.disabled = true;
    for (const file of files.slice(0, freeCount)) {
      // The server names the cause for a file that the browser cannot decode.
      added.push(await shrinkPhoto(file).catch(() => file));
    }
    setPhotos(photos.concat(added));
    sendButton.disabled = false;
    if (files.length > freeCount) {
      message.textContent = tooMany;
    }
  });
})();
