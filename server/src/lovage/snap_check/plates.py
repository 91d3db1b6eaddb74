"""Recognition of the foods on a plate by a vision model that the operator hosts."""

from base64 import b64encode
from dataclasses import dataclass
from typing import Any

import httpx
from pydantic import BaseModel, Field, Json, ValidationError

from lovage.schemas import Name
from lovage.snap_check.errors import AnalysisUnavailableError

TIMEOUT_SECONDS = 40
MAX_FOOD_COUNT = 20
MAX_REPLY_TOKEN_COUNT = 2048
PROMPT = (
    "List the dishes, foods, sauces and drinks that are visible in this photo, using short, "
    "common English names. Do not guess at hidden ingredients. "
    'Reply in JSON as {"foods": ["name"]}, with an empty list if no food is visible.'
)


class RecognizedFoods(BaseModel):
    foods: list[Name] = Field(max_length=MAX_FOOD_COUNT)


class ChatMessage(BaseModel):
    content: Json[RecognizedFoods]


class ChatChoice(BaseModel):
    message: ChatMessage


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


@dataclass(frozen=True)
class PlateRecognizer:
    """A client of the OpenAI-compatible chat protocol. Ollama's `base_url` ends in /v1."""

    base_url: str
    model_name: str

    def build_request(self, photo: bytes) -> dict[str, Any]:
        image_url = f"data:image/jpeg;base64,{b64encode(photo).decode()}"
        content = [
            {"type": "text", "text": PROMPT},
            {"type": "image_url", "image_url": {"url": image_url}},
        ]
        return {
            "model": self.model_name,
            "messages": [{"role": "user", "content": content}],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "foods", "schema": RecognizedFoods.model_json_schema()},
            },
            "temperature": 0,
            "max_tokens": MAX_REPLY_TOKEN_COUNT,
            "stream": False,
        }

    def recognize_foods(self, photo: bytes) -> list[str]:
        """Return the distinct names of the foods in `photo`, a JPEG."""
        try:
            response = httpx.post(
                f"{self.base_url.rstrip('/')}/chat/completions",
                json=self.build_request(photo),
                timeout=TIMEOUT_SECONDS,
                # The photo must not pass through a proxy that the environment names.
                trust_env=False,
            )
            completion = ChatCompletion.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise AnalysisUnavailableError("the vision model", error) from None
        names = completion.choices[0].message.content.foods
        return list(dict.fromkeys(name.capitalize() for name in names))
