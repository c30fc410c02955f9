import { MOST_PHOTOS } from '@/core/draft';

export const cameraText = {
  title: 'Viewfinder',
  close: 'Close camera',
  shutter: 'Take photo',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  frameLabel: 'Fill the frame with the label',
  turnVial: 'Turn the vial a little',
  count: (count: number) => `${count} of ${MOST_PHOTOS}`,
};
