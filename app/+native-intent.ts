export { ignorePlayerLinks as redirectSystemPath } from '@/services/cues/notificationLink';
