export const DEFAULT_LANGUAGE_TAG = 'en';

// The default separator, a middle dot, looks like the Arabic and Persian digit zero.
const ARABIC_SCRIPT = { usesSystemFont: true, isRtl: true, detailSeparator: '، ' };

/** `name` is the language's own name. `usesSystemFont` marks a script that Manrope lacks. */
export const LANGUAGES = [
  { tag: 'en', name: 'English' },
  { tag: 'ar', name: 'العربية', englishName: 'Arabic', ...ARABIC_SCRIPT },
  { tag: 'bg', name: 'Български', englishName: 'Bulgarian' },
  { tag: 'ca', name: 'Català', englishName: 'Catalan' },
  { tag: 'cs', name: 'Čeština', englishName: 'Czech' },
  { tag: 'da', name: 'Dansk', englishName: 'Danish' },
  { tag: 'de', name: 'Deutsch', englishName: 'German' },
  { tag: 'el', name: 'Ελληνικά', englishName: 'Greek' },
  { tag: 'es', name: 'Español', englishName: 'Spanish' },
  { tag: 'et', name: 'Eesti', englishName: 'Estonian' },
  { tag: 'fa', name: 'فارسی', englishName: 'Persian', ...ARABIC_SCRIPT },
  { tag: 'fi', name: 'Suomi', englishName: 'Finnish' },
  { tag: 'fil', name: 'Filipino', englishName: 'Tagalog' },
  { tag: 'fr', name: 'Français', englishName: 'French' },
  { tag: 'he', name: 'עברית', englishName: 'Hebrew', usesSystemFont: true, isRtl: true },
  { tag: 'hi', name: 'हिन्दी', englishName: 'Hindi', usesSystemFont: true },
  { tag: 'hr', name: 'Hrvatski', englishName: 'Croatian' },
  { tag: 'hu', name: 'Magyar', englishName: 'Hungarian' },
  { tag: 'id', name: 'Bahasa Indonesia', englishName: 'Indonesian' },
  { tag: 'it', name: 'Italiano', englishName: 'Italian' },
  { tag: 'ja', name: '日本語', englishName: 'Japanese', usesSystemFont: true },
  { tag: 'ko', name: '한국어', englishName: 'Korean', usesSystemFont: true },
  { tag: 'lt', name: 'Lietuvių', englishName: 'Lithuanian' },
  { tag: 'lv', name: 'Latviešu', englishName: 'Latvian' },
  { tag: 'ms', name: 'Bahasa Melayu', englishName: 'Malay' },
  { tag: 'nb', name: 'Norsk bokmål', englishName: 'Norwegian' },
  { tag: 'nl', name: 'Nederlands', englishName: 'Dutch' },
  { tag: 'pl', name: 'Polski', englishName: 'Polish' },
  { tag: 'pt', name: 'Português', englishName: 'Portuguese' },
  { tag: 'ro', name: 'Română', englishName: 'Romanian' },
  { tag: 'ru', name: 'Русский', englishName: 'Russian' },
  { tag: 'sk', name: 'Slovenčina', englishName: 'Slovak' },
  { tag: 'sl', name: 'Slovenščina', englishName: 'Slovenian' },
  { tag: 'sr', name: 'Српски', englishName: 'Serbian' },
  { tag: 'sv', name: 'Svenska', englishName: 'Swedish' },
  { tag: 'sw', name: 'Kiswahili', englishName: 'Swahili' },
  { tag: 'th', name: 'ไทย', englishName: 'Thai', usesSystemFont: true },
  { tag: 'tr', name: 'Türkçe', englishName: 'Turkish' },
  { tag: 'uk', name: 'Українська', englishName: 'Ukrainian' },
  { tag: 'vi', name: 'Tiếng Việt', englishName: 'Vietnamese' },
  { tag: 'zh-Hans', name: '简体中文', englishName: 'Chinese, Simplified', usesSystemFont: true },
  { tag: 'zh-Hant', name: '繁體中文', englishName: 'Chinese, Traditional', usesSystemFont: true },
];

export function getLanguage(tag) {
  return LANGUAGES.find((language) => language.tag === tag);
}
