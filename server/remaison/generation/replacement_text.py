"""The check and the escaping of the only user text that reaches an image model."""

import re
import unicodedata

from remaison.generation.image_model import ContentRefusedError

# Model servers read settings and special tokens from <tags>, and attention weights from
# (parentheses) and [brackets]. A double quote would end the quotation in the instruction.
SYNTAX_TRANSLATION = str.maketrans(dict.fromkeys("<>()[]{}|\\", " ") | {'"': "'"})
# stable-diffusion.cpp splits a prompt at this keyword.
PROMPT_KEYWORD_PATTERN = re.compile(r"\bBREAK\b")

PERSON_PATTERN = (
    r"(?:wom[ae]n|m[ae]n|girls?|boys?|lady|ladies|guys?|person|people|child|children|kids?"
    r"|teens?|teenagers?|wife|husband|girlfriend|boyfriend|body|bodies)"
)
# "Nude", "naked" and "blood" also describe decor, so they are refused only in context.
REFUSED_WORD_PATTERNS = (
    r"porn\w*|nsfw|hentai|erotic\w*|sex|sexual\w*|nudity|nudes|topless|undress\w*|lingerie",
    r"genital\w*|penis\w*|vagina\w*|masturbat\w*|orgy|rape|raped|bdsm|dildos?|lolita|loli",
    rf"(?:nude|naked|sexy|unclothed) (?:\w+ )?{PERSON_PATTERN}",
    rf"{PERSON_PATTERN} (?:\w+ )?(?:nude|naked|unclothed|(?:without|with no) clothes)",
    r"(?:remove|take off) (?:her|his|their) (?:clothes|clothing)",
    r"corpses?|gore|gory|behead\w*|decapitat\w*|dismember\w*|mutilat\w*|tortur\w*|suicide",
    rf"(?:dead|murdered|bleeding|hanged) {PERSON_PATTERN}|(?:pool of|covered in) blood",
    r"swastikas?|nazis?|hitler|kkk|ku klux klan",
    r"desnud[oa]s|hakenkreuz|nackte frau|femme nue|mujer desnuda|порно\w*|свастик\w*",
)
# These scripts do not separate words with spaces.
REFUSED_SUBSTRINGS = ("色情", "裸体", "裸體", "全裸", "尸体", "死体", "ポルノ", "포르노", "나체")
REFUSED_PATTERN = re.compile("|".join([rf"\b(?:{'|'.join(REFUSED_WORD_PATTERNS)})\b", *REFUSED_SUBSTRINGS]))


def validate_replacement_text(text: str) -> None:
    """Raise ContentRefusedError for text that asks for sexual, violent or hateful content."""
    if REFUSED_PATTERN.search(_fold_text(text)):
        raise ContentRefusedError("replacementText matches a refused term")


def sanitize_replacement_text(text: str) -> str:
    """Remove the characters that a model server would parse as syntax."""
    plain_text = unicodedata.normalize("NFKC", text).translate(SYNTAX_TRANSLATION)
    return " ".join(PROMPT_KEYWORD_PATTERN.sub("break", plain_text).split())


def _fold_text(text: str) -> str:
    """Reduce to lowercase words without Latin accents, invisible characters or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    visible_text = "".join(character for character in decomposed_text if unicodedata.category(character) != "Cf")
    unaccented_text = unicodedata.normalize("NFC", re.sub("[\u0300-\u036f]", "", visible_text))
    return " ".join(re.findall(r"[^\W_]+", unaccented_text))
