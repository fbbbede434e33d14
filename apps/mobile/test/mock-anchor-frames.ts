import { View } from 'react-native';

const WINDOW_FRAME = [0, 0, 390, 844];

/** Jest has no layout, so each anchor reports the `[x, y, width, height]` given for its name. */
export function mockAnchorFrames(framesByName = {}) {
  View.prototype.measureInWindow.mockImplementation(function (callback) {
    const anchorName = this.props.testID?.replace('anchor-', '');
    callback(...(anchorName ? (framesByName[anchorName] ?? [18, 100, 354, 60]) : WINDOW_FRAME));
  });
}
