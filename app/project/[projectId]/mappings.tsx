export { MappingListScreen as default } from '@/src/screens/mappingList/MappingListScreen';
