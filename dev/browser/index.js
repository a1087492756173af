import './rendererShims';
import { startPreview } from './startPreview';

void startPreview();
