export const HEADER_OPTIONS = {
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: 18, fontWeight: '600' },
  headerBackButtonDisplayMode: 'minimal',
} as const;
