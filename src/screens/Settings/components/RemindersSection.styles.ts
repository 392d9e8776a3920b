import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  bannerButton: { maxWidth: '100%' },
});
