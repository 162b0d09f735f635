import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';

export const kindIcons = { mobile: Smartphone, fixed: Phone };
