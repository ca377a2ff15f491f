import type { LucideIcon } from 'lucide-react-native';

export interface HelpSection {
  heading: string;
  icon: LucideIcon;
  text?: string;
  /** A bulleted list, shown after `text`. */
  points?: string[];
}

export interface HelpArticle {
  title: string;
  summary: string;
  icon: LucideIcon;
  /** The article's main point, in one sentence. */
  headline: string;
  sections: HelpSection[];
}
