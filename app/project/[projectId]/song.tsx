export { SongScreen as default } from '@/src/screens/song/SongScreen';
