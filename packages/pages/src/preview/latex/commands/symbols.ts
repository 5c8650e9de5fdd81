import { readNumber } from './counters';
import { plainText, readName } from '../engine/expansion';
import { type Command, each, type Family, mapped, pairs } from '../engine/family';
import { literal } from '../engine/syntax';

const SYMBOLS = pairs(String.raw`
  &=& %=% $=$ #=# _=_ {={ }=} textbackslash=\ textasciitilde=~ textasciicircum=^ textunderscore=_
  textbar=| textless=< textgreater=> textbraceleft={ textbraceright=} textdollar=$ slash=/ lbrack=[
  rbrack=] ldots=… dots=… textellipsis=… textendash=– textemdash=— textquoteleft=‘ textquoteright=’
  lq=‘ rq=’ textquotedblleft=“ textquotedblright=” textquotedbl=" textquotesingle=' glqq=„ grqq=“
  glq=‚ grq=‘ flqq=« frqq=» og=« fg=» guillemotleft=« guillemotright=» guillemetleft=« dq="
  guillemetright=» quotedblbase=„ textexclamdown=¡ textquestiondown=¿ S=§ textsection=§ P=¶
  textparagraph=¶ dag=† textdagger=† ddag=‡ textdaggerdbl=‡ textbullet=• textperiodcentered=·
  textasteriskcentered=∗ copyright=© textcopyright=© textregistered=® texttrademark=™ pounds=£
  textsterling=£ euro=€ EUR=€ texteuro=€ textyen=¥ textcent=¢ textdegree=° degree=° textcelsius=°C
  textperthousand=‰ textmu=µ textohm=Ω textpm=± texttimes=× textdiv=÷ textminus=− textonehalf=½
  textonequarter=¼ textthreequarters=¾ textnumero=№ textordfeminine=ª textordmasculine=º
  textrightarrow=→ textleftarrow=← textuparrow=↑ textdownarrow=↓ textvisiblespace=␣ checkmark=✓
  textlangle=⟨ textrangle=⟩ textalpha=α textbeta=β textgamma=γ textdelta=δ textlambda=λ textpi=π
  ss=ß SS=ẞ ae=æ AE=Æ oe=œ OE=Œ o=ø O=Ø aa=å AA=Å l=ł L=Ł i=ı j=ȷ dh=ð DH=Ð th=þ TH=Þ dj=đ DJ=Đ
  TeX=TeX LaTeX=LaTeX LaTeXe=LaTeX2ε BibTeX=BibTeX XeTeX=XeTeX XeLaTeX=XeLaTeX LuaTeX=LuaTeX
  LuaLaTeX=LuaLaTeX AmS=AMS KOMAScript=KOMA-Script bullet=• cdot=· Letter=✉ Telefon=☎
  No=№ degres=° texttildelow=~ textopenbullet=◦ guilsinglleft=‹ guilsinglright=›
  faEnvelope=✉ faEnvelopeO=✉ faAt=@ faPhone=☎ faMobile=☎ faHome=⌂ faMapMarker=⌂ faGlobe=↗ faLink=↗
  faExternalLink=↗ faGithub=GitHub faGithubSquare=GitHub faLinkedin=LinkedIn
  faLinkedinSquare=LinkedIn`);

const ACCENTS = pairs(`
  \`=\u0300 '=\u0301 ^=\u0302 ~=\u0303 ==\u0304 u=\u0306 .=\u0307 "=\u0308 r=\u030A H=\u030B
  v=\u030C d=\u0323 c=\u0327 k=\u0328 b=\u0331 t=\u0361 textcircled=\u20DD`);

const DOTTED = pairs('ı=i ȷ=j');
const DINGBATS = pairs('43=☞ 51=✓ 52=✔ 55=✗ 56=✘ 72=★ 108=● 110=■ 117=◆ 172=① 173=② 174=③ 175=④');

const accent =
  (mark: string): Command =>
  (tex, name) => {
    const [base, ...rest] = plainText(tex, tex.input.argument());
    if (base) tex.text(((DOTTED[base] ?? base) + mark).normalize() + rest.join(''));
    else if (/\W/.test(name)) tex.text(name);
  };

const printable = (code: number): string =>
  code >= 32 && code < 0xd800 ? String.fromCharCode(code) : '';

export const symbols: Family = {
  commands: {
    ...mapped(
      SYMBOLS,
      (symbol): Command =>
        (tex) =>
          tex.text(symbol),
    ),
    ...mapped(ACCENTS, accent),
    ding: (tex) => tex.text(DINGBATS[readName(tex)] ?? '•'),
    symbol: (tex) => tex.insert(`\\char${tex.input.argument()}`),
    char(tex) {
      const { input } = tex;
      if (input.flag('`')) tex.text(printable(input.token().at(-1)?.charCodeAt(0) ?? 0));
      else
        tex.text(
          printable(input.flag('"') ? parseInt(input.match(/[\dA-F]{1,4}/y), 16) : readNumber(tex)),
        );
    },
    ...each('string detokenize', (tex) => tex.text(literal(tex.input.argument()))),
  },
};
