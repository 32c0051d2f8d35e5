export { DownloadsScreen as default } from '@/screens/downloads/DownloadsScreen';
