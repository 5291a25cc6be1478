import {pattern, terms} from './terms.js';

export const PASSWORD = terms(`
  *password, *passwort, *kennwort, mot de passe, contraseña, clave, senha, wachtwoord, hasło, hasła
  heslo, hesla, şifre*, *lösenord, *passord, *passordet, adgangskode, *salasana, jelszó, parola
  kata sandi, mật khẩu, парол*, 密码, 密碼, パスワード, 비밀번호
`);

const CODE_WORD = terms(`
  *code, *codes, *kode, *koden, *kod, kodu*, kodem, kodot, kodas, koda, kods, *kodja, kodod
  *koodi*, código, códigos, codice, codi, cod, codul, clé, key, token, jeton, *schlüssel, mã
  digits, digit number, *ziffern*, zahl, kennzahl, zahlenfolge, chiffres, dígitos, cifras, cifre
  cijfers, cyfry, this number, these numbers, following number, number below, diese nummer
  folgende nummer, ce numéro, ce nombre, numéro suivant, este número, siguiente número
  questo numero, 以下の番号, 次の番号, *код, кода, кодом, коду, кодът, цифры, κωδικ*, 码, 碼, コード, 数字, 코드, 숫자
  รหัส, رمز, كود, کد, קוד, कोड, কোড
`);

/** Names for a code of any purpose. */
export const CODE = pattern`${PASSWORD}|${CODE_WORD}`;

/** Names that only a code for proving something has. */
export const PROOF_CODE = terms(`
  otp, totp, 2fa, mfa, pin, nip, tan, mtan, passcode, pincode, verification number, security number
  authentication number, one time number, login number, sign in number, activation number
  activation id, prüfnummer, prüfzahl, verifizierungsnummer, geheimzahl, freigabenummer
  sicherheitsnummer, aktivierungsnummer, magic number, secret number, numéro de vérification
  número de verificación, número de verificação, numero di verifica, 验证码, 驗證碼, 校验码, 認證碼, 动态码, 動態碼
  認証番号, 確認番号, 暗証番号, パスコード, 認証キー, 인증 번호, ओटीपी
`);

export const PROOF = terms(`
  verif*, weryfik*, authenti*, autenti*, auth, validat*, validac*, validaz*, valider, validar
  validier*, activat*, activac*, activer, activar, activa, aktiv*, aktyw*, attiva*, ativa*, activer*
  securit*, secure, segur*, sicherheit*, sicurezza, beveilig*, sign in, signing in, sign on, log in
  logging in, log on, sign up, signing up, regist*, rejestr*, one time, single use, two factor
  two step, 2 step, temporar*, temporair*, temporal, reset*, recover*, access, accès, accéder
  acceso, acceder, acesso, acessar, accesso, accedere, identi*, unlock*, pairing, new device
  this device, it's you, really you, prove, signing code, signature code, approv*, signs you in
  sign you in, *anmeld*, anzumelden, einlogg*, einmal*, *prüf*, freischalt*, freigabe*, zugang*
  zurücksetz*, zurückzusetzen, wiederherstell*, zwei faktor*, neues gerät, dieses gerät, connexion
  connecter, inscri*, usage unique, nouvel appareil, cet appareil, réinitialis*, récupér*, sesión
  sessão, entrar, ingresar, un solo uso, nuevo dispositivo, este dispositivo, uso único, restablec*
  comprob*, firma digital, de firma, firmar, redefin*, cadastr*, monouso, reimpost*, inlog*, loggen
  eenmalig*, toegang*, logowan*, zalogow*, jednoraz*, bezpiecz*, ověř*, overov*, přihl*, prihlas*
  engång*, engangs*, logga in, innlogg*, säkerhet*, sikkerhe*, vahvist*, kirjautu*, ellenőrz*
  belépés*, hitelesít*, doğrula*, giriş*, güvenlik, tek kullanımlık, masuk, xác minh, xác thực
  đăng nhập, подтвер*, підтвер*, потвър*, провероч*, провер*, перевір*, вход*, войти, вхід, однораз*
  авториз*, регистр*, активац*, безопасн*, восстанов*, сброс*, επαληθευσ*, συνδεσ*, ασφαλει*, 验证, 驗證
  登录, 登入, 注册, 註冊, 激活, 安全, 动态, 一次性, 認証, 本人確認, ログイン, ワンタイム, セキュリティ, 登録, 인증, 로그인, 보안, 일회용, ยืนยัน
  เข้าสู่ระบบ, تحقق, دخول, تفعيل, تأیید, تایید, ورود, אימות, כניסה, सत्यापन, सत्यापित, वेरिफ, लॉगिन
  ओटीपी, যাচাই
`);

/** Speaks of proof too, but not in mail about a purchase. */
export const CONFIRMATION = terms(`
  confirm*, *bestätig*, conferm*, bevestig*, potwierdz*, potvr*, bekräft*, bekræft*, bekreft*
  onay*, 確認, 확인, authoris*, authoriz*, autoris*, autoriz*, autoryz*
`);

export const ENTER = terms(`
  enter, entering, type, typing, input, paste, copy, use, using, submit, provide, key in, fill in
  punch in, put, pop, composez, marca, pon, gib, geben, eingeben, einzugeben, eingabe, tipp*
  eintipp*, trag, trage, tragen, verwende*, nutze*, benutze*, saisi*, entrez, entrer, tape, tapez
  utilise*, renseigne*, indiquez, recopie*, copie*, introdu*, ingres*, escrib*, tecle*, usa
  utiliza, utilice, utilize, copia, digit, digita*, digite, insira, informe, inseri*, immetti
  voer, vul, gebruik, wpisz, wprowadź, podaj, użyj, zadej*, zadaj*, ange, indtast, skriv, syötä
  írja, írd, girin*, kullanın, masukkan, gunakan, nhập, введ*, въвед*, укажите, используйте
  εισαγ*, 输入, 輸入, 填写, 填寫, 入力, 입력, กรอก, ป้อน, أدخل, إدخال, استخدم, وارد, הזן, הזינו, दर्ज
`);

const MINUTES = terms(`
  minut*, min, mins, minuut*, dakika, menit, phút, perc, percig, percen, минут*, хвилин*, λεπτα, 分钟
  分鐘, 分間, 分以内, 분 이내, 분간, นาที, دقائق, دقيقة, دقیقه, דקות, मिनट
`);

const SECRECY = terms(`
  not share, never share, don't share, didn't request, not request, didn't ask, niemand*
  nicht weiter, à personne, nadie, compartas, ninguém, nessuno, nikomu, kimseyle, никому, нікому, 泄露
`);

/** What is said of a proof and never of a coupon. */
export const STRICT_CAUTION = pattern`${MINUTES}|${SECRECY}`;

const WARNING = terms(`
  expire*, expira*, valid for, only once, gültig, verfällt, valable, caduca, válido, scade, geldig
  有效, 有効, 유효, anyone, ignor*, partagez
`);

/** What senders say of a code: it soon expires, and is for one person. */
export const CAUTION = pattern`${STRICT_CAUTION}|${WARNING}`;

export const IS = terms(`
  is, are, be, reads, it's, ist, lautet, est, voici, es, è, e, este, är, er, on, je, jest, to
  adalah, ialah, là, это, είναι, 是, 为, 為, は, が, 은, 는, คือ, هو, הוא, है
`);

export const PREPOSITION = terms(`
  to, in, into, on, at, of, for, from, by, over, than, when, ein, im, ins, auf, von, für, über, um
  sur, dans, pour, de, à, au, en, para, por, al, del, per, nel, nella, di, na, em, om, op, в, на
`);

export const SUBJECT_LINE = terms(`
  subject, title, betreff*, objet, asunto, assunto, oggetto, onderwerp, temacie, теме, 标题, 主题, 件名
  제목
`);

export const YOUR = terms(`
  your, the, ihr*, dein*, der, votre, ton, le, tu, su, el, o, seu, il, tuo, je, uw, jouw, twój
  váš, din, ваш
`);
