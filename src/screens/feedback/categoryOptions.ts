import type { LucideIcon } from 'lucide-react-native';
import Bug from 'lucide-react-native/icons/bug';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { FeedbackCategory } from '../../types/feedback';

export const CATEGORY_OPTIONS: Record<
  FeedbackCategory,
  { label: string; icon: LucideIcon; prompt: string }
> = {
  idea: { label: 'Idea', icon: Lightbulb, prompt: 'What would make Ōlaʻi more useful to you?' },
  question: { label: 'Question', icon: MessageCircle, prompt: 'What would you like to know?' },
  bug: { label: 'Bug', icon: Bug, prompt: 'What did you do, and what went wrong?' },
  addition: {
    label: 'Addition',
    icon: Plus,
    prompt: 'Which camera, eruption or answer is missing?',
  },
};
