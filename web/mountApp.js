import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import './styles.css';

export function mountApp(adapters) {
  createRoot(document.getElementById('root')).render(<App adapters={adapters} />);
}
