export { HistoryItem } from '../../../components/HistoryItem';
