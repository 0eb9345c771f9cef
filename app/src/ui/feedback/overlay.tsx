import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** A see-through layer over the whole screen. Unless told otherwise, iOS turns the app upright to show one. */
export function Overlay(props: ModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
