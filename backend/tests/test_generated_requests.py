"""Sends requests generated from the OpenAPI document, valid and mutated, to every operation."""

import json
from urllib.parse import quote

import jsonschema
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from tests.support.courses import build_number_set, build_path
from tests.support.openapi import OPENAPI_DOCUMENT, OPERATIONS

ANY_TEXT = st.text(st.characters() | st.sampled_from("\x00\ud800"), max_size=20)
ANY_JSON = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | ANY_TEXT,
    lambda values: st.lists(values) | st.dictionaries(ANY_TEXT, values),
    max_leaves=3,
)


def resolve_references(schema):
    if isinstance(schema, list):
        return [resolve_references(item) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return resolve_references(OPENAPI_DOCUMENT["components"]["schemas"][name])
    return {key: resolve_references(value) for key, value in schema.items()}


def generate_valid_values(schema):
    return from_schema(resolve_references(schema), custom_formats={"uuid": st.uuids().map(str)})


@st.composite
def generate_mutations(draw, value):
    """Replace one value, at any depth, with arbitrary JSON."""
    if not value or not isinstance(value, dict | list):
        return draw(ANY_JSON)
    key = draw(st.sampled_from(list(value) if isinstance(value, dict) else range(len(value))))
    mutated_value = value.copy()
    mutated_value[key] = draw(generate_mutations(value[key]))
    return mutated_value


def generate_parameters(operation, location):
    return {
        parameter["name"]: generate_valid_values(parameter["schema"]) | st.text(min_size=1)
        for parameter in operation.get("parameters", [])
        if parameter["in"] == location
    }


def generate_urls(path, operation, course):
    parameters = generate_parameters(operation, "path")
    if "courseId" in parameters:
        other_ids = parameters["courseId"]
        parameters["courseId"] = st.integers(0, 9).flatmap(
            lambda choice: other_ids if choice == 9 else st.just(course["id"])
        )
    # An empty segment, a dot segment or a slash would address another route.
    segments = {
        name: values.filter(lambda value: value.strip(".") and "/" not in value).map(quote)
        for name, values in parameters.items()
    }
    return st.fixed_dictionaries(segments).map(path.format_map)


def generate_bodies(operation, course):
    content = operation.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return st.binary() if content else st.none()
    bodies = generate_valid_values(content["application/json"]["schema"])
    if operation["operationId"] == "put_course":
        # JSON Schema cannot express a course's structural rules, so a valid course is added.
        valid_course = {**course, "baseVersion": 1}
        bodies = st.just(valid_course) | bodies.map(lambda body: {**body, "id": course["id"]})
    return (bodies | bodies.flatmap(generate_mutations) | ANY_JSON).map(json.dumps)


def assert_declared_response(operation, response):
    assert response.status_code < 500
    content = operation["responses"][str(response.status_code)].get("content", {})
    if "application/json" in content:
        schema = resolve_references(content["application/json"]["schema"])
        jsonschema.Draft202012Validator(schema).validate(response.json())


@pytest.mark.parametrize(("method", "path"), list(OPERATIONS))
def test_generated_request_gets_a_declared_response(device, method, path):
    operation = OPERATIONS[method, path]
    course = device.create_course(numberSets=[build_number_set("ab")], paths=[build_path(2)])

    @settings(max_examples=150 if operation["operationId"] == "put_course" else 30)
    @given(
        url=generate_urls(path, operation, course),
        query=st.fixed_dictionaries({}, optional=generate_parameters(operation, "query")),
        body=generate_bodies(operation, course),
    )
    def check_request(url, query, body):
        headers = {"Content-Type": "application/json"}
        response = device.send_request(method, url, params=query, content=body, headers=headers)
        assert_declared_response(operation, response)

    check_request()
