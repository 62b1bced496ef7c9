interface PluralCategories {
  tr: 'one' | 'other';
  es: 'one' | 'many' | 'other';
  ar: 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
}

/** The keys of the English messages Source, with every plural category of Language. */
export type Translation<Source, Language extends keyof PluralCategories> = {
  [
    Key in keyof Source as Key extends `${infer BaseKey}_${'one' | 'other'}`
      ? `${BaseKey}_${PluralCategories[Language]}`
      : Key
  ]: Source[Key] extends string ? string : Translation<Source[Key], Language>;
};
