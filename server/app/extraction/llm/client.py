"""Streams one chat completion from an OpenAI-compatible endpoint."""

import asyncio
from dataclasses import dataclass, field

import openai
from openai.types.chat import ChatCompletionChunk, ChatCompletionMessageParam
from openai.types.chat.chat_completion_chunk import Choice, ChoiceDelta
from openai.types.shared_params import ResponseFormatJSONSchema

from app.errors import ApiError, ErrorCode
from app.extraction.llm.output_schema import OutputSchedule
from app.logs import logger

RESPONSE_FORMAT: ResponseFormatJSONSchema = {
    "type": "json_schema",
    "json_schema": {
        "name": "schedule",
        "strict": True,
        "schema": OutputSchedule.model_json_schema(),
    },
}

# No token limit parameter is accepted by every provider, so the stream is closed at this length.
MAX_OUTPUT_LENGTH = 100_000

RETRY_DELAY_SECONDS = 0.5
RETRYABLE_ERRORS = (openai.APIConnectionError, openai.RateLimitError, openai.InternalServerError)

# Codes with which providers reject a request's content before any completion starts.
CONTENT_FILTER_ERROR_CODES = ("content_filter", "content_policy_violation")


@dataclass
class Completion:
    """`interruption` is why `text` ended early, and is raised if it holds no complete event."""

    text: str = field(default="", repr=False)
    interruption: ApiError | None = None


class ModelClient:
    def __init__(self, *, model_name: str, base_url: str, api_key: str) -> None:
        self.model_name = model_name
        # The SDK's retries wait for any Retry-After of up to two minutes, which outlasts a request.
        self._client = openai.AsyncOpenAI(base_url=base_url, api_key=api_key, max_retries=0)

    async def request_completion(
        self, messages: list[ChatCompletionMessageParam], deadline: float
    ) -> Completion:
        """Return the output received before `deadline`, a time of the event loop's clock."""
        completion = Completion()
        try:
            async with asyncio.timeout_at(deadline), await self._open_stream(messages) as stream:
                await _read_stream(stream, completion)
        except TimeoutError:
            completion.interruption = ApiError(ErrorCode.EXTRACTION_TIMEOUT, "model call timed out")
        except openai.APIError as error:
            completion.interruption = _convert_provider_error(error)
        except ValueError as error:
            raise ApiError(ErrorCode.MODEL_INVALID_OUTPUT, "stream event is not JSON") from error
        return completion

    async def aclose(self) -> None:
        await self._client.close()

    async def _open_stream(
        self, messages: list[ChatCompletionMessageParam]
    ) -> openai.AsyncStream[ChatCompletionChunk]:
        try:
            return await self._create_stream(messages)
        except RETRYABLE_ERRORS:
            await asyncio.sleep(RETRY_DELAY_SECONDS)
            return await self._create_stream(messages)

    async def _create_stream(
        self, messages: list[ChatCompletionMessageParam]
    ) -> openai.AsyncStream[ChatCompletionChunk]:
        return await self._client.chat.completions.create(
            model=self.model_name, messages=messages, response_format=RESPONSE_FORMAT, stream=True
        )


async def _read_stream(
    stream: openai.AsyncStream[ChatCompletionChunk], completion: Completion
) -> None:
    finish_reason = None
    async for chunk in stream:
        # The SDK does not validate chunks, and providers omit `choices` or `delta` from some.
        for choice in chunk.choices or []:
            completion.text += _read_content(choice)
            finish_reason = choice.finish_reason or finish_reason
        if len(completion.text) > MAX_OUTPUT_LENGTH:
            break

    if finish_reason != "stop":
        completion.interruption = ApiError(
            ErrorCode.MODEL_INVALID_OUTPUT, "model output is cut off"
        )


def _read_content(choice: Choice) -> str:
    delta = choice.delta or ChoiceDelta()
    if delta.refusal or choice.finish_reason == "content_filter":
        raise ApiError(ErrorCode.MODEL_REFUSAL, "model refused the source")
    return delta.content if isinstance(delta.content, str) else ""


def _convert_provider_error(error: openai.APIError) -> ApiError:
    if error.code in CONTENT_FILTER_ERROR_CODES:
        return ApiError(ErrorCode.MODEL_REFUSAL, "provider's content filter rejected the source")

    # The provider's own message can quote the source or the key.
    message = f"model call failed with {type(error).__name__}"
    if isinstance(error, openai.APIStatusError):
        message += f", status_code={error.status_code}"
    logger.warning(message)
    return ApiError(ErrorCode.MODEL_UNAVAILABLE, message)
