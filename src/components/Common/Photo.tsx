import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../../constants/theme';
import { DrawnPicture, type PictureSubject } from './DrawnPicture';
import { StoredImage } from './StoredImage';

type PhotoProps = {
  photoFile: string | null;
  subject: PictureSubject;
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>;
};

/** Hidden from screen readers, because the text beside a photo says what it shows. */
export function Photo({ photoFile, subject, style }: PhotoProps) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <StoredImage photoFile={photoFile} fallback={<DrawnPicture subject={subject} />} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.fill },
});
