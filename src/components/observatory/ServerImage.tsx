import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOnlineAtom } from '../../hooks/atoms/deviceAtoms';
import { useServices } from '../../hooks/DependencyContext';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import { TRANSITION_MS } from '../../styles/tokens';
import { Icon } from '../ui/Icon';

interface ServerImageProps {
  /** Relative to the server's URL, in order of preference. The first that loads is displayed. */
  urls: string[];
  contentFit: ImageContentFit;
}

function FallbackImage({ urls, contentFit }: ServerImageProps): ReactElement {
  const { serverUrl } = useServices().config;
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const url = urls.find((candidate) => !failedUrls.includes(candidate));
  if (url === undefined) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Icon icon={ImageOff} color="textTertiary" size="lg" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: serverUrl + url }}
      contentFit={contentFit}
      // The disk cache supplies the image offline. Downscaling would blur it when zoomed.
      cachePolicy="memory-disk"
      allowDownscaling={false}
      transition={TRANSITION_MS}
      onError={() => setFailedUrls([...failedUrls, url])}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent with an image from the server, and retries when the network returns. */
export function ServerImage(props: ServerImageProps): ReactElement {
  const isOnline = useVisibleAtomValue(isOnlineAtom);
  return <FallbackImage key={String(isOnline)} {...props} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
