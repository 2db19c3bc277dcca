import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';

export const sourceKindStyles = {
  image: { icon: Image, tone: 'teal' },
  pdf: { icon: FileText, tone: 'orange' },
  text: { icon: TextAlignStart, tone: 'purple' },
  link: { icon: Link, tone: 'teal' },
};
