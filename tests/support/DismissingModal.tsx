import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';
import { Platform } from 'react-native';

/** The preset's mock of `Modal`, plus the `onDismiss` that iOS sends once a modal has gone. */
export default class DismissingModal extends PresetModal {
  componentDidUpdate(previousProps) {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }
}
